import { useSessionRoles } from '../../api/sessions';
import ChoicePills from '../ui/ChoicePills';

/** Offers every role, starting with `leadingRoles`. */
export default function RolePills({ leadingRoles, value, onChange }) {
  const { data: roles = [] } = useSessionRoles();
  const names = new Set([...leadingRoles, ...roles.map((role) => role.name)]);
  const options = [...names].map((name) => ({ value: name, label: name }));
  return <ChoicePills isScrollable options={options} value={value} onChange={onChange} />;
}
