import { COLORS } from '../../constants/theme';
import { describeNextStep } from '../../utils/nextSteps';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Stack from '../ui/Stack';
import NextStepFlow from './NextStepFlow';
import StageBar from './StageBar';

export default function NextStepCard({ step, hasStageBar }) {
  const { title, description, buttonLabel } = describeNextStep(step);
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
      <NextStepFlow step={step}>
        {(controlProps) => <Button label={buttonLabel} isCompact {...controlProps} />}
      </NextStepFlow>
    </Card>
  );
}
