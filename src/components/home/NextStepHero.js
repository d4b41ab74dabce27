import { describeNextStep } from '../../utils/nextSteps';
import NextStepFlow from '../projects/NextStepFlow';
import HeroCard from './HeroCard';

export default function NextStepHero({ step, isSecondary }) {
  const { title, description } = describeNextStep(step);
  return (
    <NextStepFlow step={step}>
      {(controlProps) => (
        <HeroCard
          overline={['Next step', step.projectName].filter(Boolean).join(' · ')}
          title={title}
          subtitle={description}
          isSecondary={isSecondary}
          {...controlProps}
        />
      )}
    </NextStepFlow>
  );
}
