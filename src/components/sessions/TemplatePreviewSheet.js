import { getCategoryStyle } from '../../constants/sessions';
import { COLORS } from '../../constants/theme';
import { useDeferredChoice } from '../../hooks/useDeferredChoice';
import { formatMinutes } from '../../utils/sessionTimes';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import StatCard from '../ui/StatCard';
import PlanPreview from './PlanPreview';

function TemplateDetails({ template }) {
  const { tint } = getCategoryStyle(template.category);
  const steps = template.defaultPlan.filter(({ type }) => ['checklist', 'numbered'].includes(type));
  return (
    <>
      <AppText color={COLORS.textMuted}>{template.description}</AppText>
      <Stack isRow>
        <StatCard
          value={formatMinutes(template.durationMinutes)}
          label="Usual length"
          color={tint}
        />
        <StatCard value={steps.length} label="Steps in the plan" color={tint} />
      </Stack>
      <Stack isRow isWrapping gap="sm">
        {template.suggestedRoles.map((role) => (
          <Chip key={role} label={role} tint={COLORS.primaryText} />
        ))}
      </Stack>
      <PlanPreview blocks={template.defaultPlan} />
    </>
  );
}

/** `onChoose` runs after the sheet has gone, so that the next screen can take the focus. */
export default function TemplatePreviewSheet({ template, onChoose, ...sheetProps }) {
  const { selectChoice, onDismissed } = useDeferredChoice({
    onClose: sheetProps.onClose,
    onChoose,
  });

  return (
    <Sheet
      {...sheetProps}
      title={template?.name}
      onDismissed={onDismissed}
      footer={<Button label="Use this template" onPress={() => selectChoice(template)} />}
    >
      {template ? <TemplateDetails template={template} /> : null}
    </Sheet>
  );
}
