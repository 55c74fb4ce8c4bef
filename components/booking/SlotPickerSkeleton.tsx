import { Row, Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radius } from '@/constants/dimensions';

function TileRow({ count, height }: { count: number; height: number }) {
  return (
    <Row gap="sm">
      {Array.from({ length: count }, (_, index) => (
        <Stack key={index} fill>
          <Skeleton height={height} borderRadius={radius.control} />
        </Stack>
      ))}
    </Row>
  );
}

export function SlotPickerSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="40%" height={24} />
      <TileRow count={5} height={86} />
      <Skeleton width="28%" height={18} />
      <TileRow count={4} height={46} />
      <TileRow count={4} height={46} />
    </SkeletonGroup>
  );
}
