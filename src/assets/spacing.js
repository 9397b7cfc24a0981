const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = {
  small: 8,
  chip: 14,
  input: 16,
  card: 20,
  memberCard: 24,
  sheet: 28,
  pill: 999,
};

export const sizes = { touchTarget: 44, control: 54 };

export default spacing;
