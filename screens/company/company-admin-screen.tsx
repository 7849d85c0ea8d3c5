export function CompanyAdminScreen() {
  return null;
}
