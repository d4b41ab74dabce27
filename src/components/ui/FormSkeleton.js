import Skeleton from './Skeleton';

export default function FormSkeleton() {
  return <Skeleton cardHeights={[72, 72, 72, 72]} rowCount={0} />;
}
