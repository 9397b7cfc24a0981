const MenuItemForm = () => null;

export default MenuItemForm;
