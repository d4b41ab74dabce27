import { NEXT_STEPS } from '../../constants/projects';
import { useOpenNextStep } from '../../hooks/useOpenNextStep';
import HeroCard from './HeroCard';

export default function NextStepHero({ step, isSecondary }) {
  const { title, description } = NEXT_STEPS[step.action];
  const controlProps = useOpenNextStep(step);
  return (
    <HeroCard
      overline={['Next step', step.projectName].filter(Boolean).join(' · ')}
      title={title}
      subtitle={description}
      isSecondary={isSecondary}
      {...controlProps}
    />
  );
}
