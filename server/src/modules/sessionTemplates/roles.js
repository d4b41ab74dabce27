const FULL_ACCESS = { canSeeFiles: true, canEditPlan: true };
const FILE_ACCESS = { canSeeFiles: true, canEditPlan: false };
const MINIMAL_ACCESS = { canSeeFiles: false, canEditPlan: false };

export const DEFAULT_ROLE = 'Collaborator';

// The roles that suit any session come first.
export const SESSION_ROLES = [
  { name: 'Client', ...MINIMAL_ACCESS },
  { name: 'Guest', ...MINIMAL_ACCESS },
  { name: DEFAULT_ROLE, ...FILE_ACCESS },
  { name: 'Actor', ...MINIMAL_ACCESS },
  { name: 'Arranger', ...FULL_ACCESS },
  { name: 'Artist', ...FULL_ACCESS },
  { name: 'Assistant', ...FILE_ACCESS },
  { name: 'Cinematographer', ...FULL_ACCESS },
  { name: 'Composer', ...FULL_ACCESS },
  { name: 'Crew', ...MINIMAL_ACCESS },
  { name: 'Designer', ...FILE_ACCESS },
  { name: 'Director', ...FULL_ACCESS },
  { name: 'Editor', ...FULL_ACCESS },
  { name: 'Engineer', ...FULL_ACCESS },
  { name: 'Host', ...FULL_ACCESS },
  { name: 'Manager', ...FULL_ACCESS },
  { name: 'Musical director', ...FULL_ACCESS },
  { name: 'Musician', ...FILE_ACCESS },
  { name: 'Producer', ...FULL_ACCESS },
  { name: 'Student', ...FILE_ACCESS },
  { name: 'Vocalist', ...FILE_ACCESS },
  { name: 'Voice artist', ...FILE_ACCESS },
  { name: 'Writer', ...FULL_ACCESS },
];

/** Returns `{ role, canSeeFiles, canEditPlan }`, taking an omitted flag from the role's preset. */
export function applyRolePreset({ role: roleText, canSeeFiles, canEditPlan }) {
  const role = roleText.trim();
  const preset =
    SESSION_ROLES.find(({ name }) => name.toLowerCase() === role.toLowerCase()) ?? MINIMAL_ACCESS;
  return {
    role,
    canSeeFiles: canSeeFiles ?? preset.canSeeFiles,
    canEditPlan: canEditPlan ?? preset.canEditPlan,
  };
}
