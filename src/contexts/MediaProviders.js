export default function MediaProviders({ children }) {
  return children;
}
