import { NEXT_STEPS } from '../../constants/projects';
import { COLORS } from '../../constants/theme';
import { useOpenNextStep } from '../../hooks/useOpenNextStep';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import StageBar from './StageBar';

export default function NextStepCard({ step, hasStageBar }) {
  const { title, description, buttonLabel } = NEXT_STEPS[step.action];
  const controlProps = useOpenNextStep(step);
  return (
    <Card tint={COLORS.success}>
      <AppText variant="overline" color={COLORS.success}>
        Next step
      </AppText>
      {hasStageBar ? <StageBar nextStage={step.stage} /> : null}
      <Stack gap="none">
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        <AppText variant="caption">{description}</AppText>
      </Stack>
      <Button label={buttonLabel} isCompact {...controlProps} />
    </Card>
  );
}
