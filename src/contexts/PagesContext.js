export function PagesProvider({ children }) {
  return children;
}
