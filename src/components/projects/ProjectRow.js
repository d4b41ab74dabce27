import { describeNextStep } from '../../utils/nextSteps';
import Artwork from '../ui/Artwork';
import Row from '../ui/Row';
import StageBar from './StageBar';

export default function ProjectRow({ project: { id, name, nextStep }, ...rowProps }) {
  return (
    <Row
      leading={<Artwork id={id} size={52} />}
      title={name}
      subtitle={describeNextStep(nextStep).title}
      {...rowProps}
    >
      <StageBar nextStage={nextStep.stage} />
    </Row>
  );
}
