export default [
  {
    name: "form",
    run: async ({ page, t, capture }) => {
      const signInButton = page.getByRole("button", { name: t("auth.signIn"), exact: true });
      await signInButton.waitFor();
      await capture("login");

      await signInButton.click();
      await capture("login-field-errors");
    },
  },
];
