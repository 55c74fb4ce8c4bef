import { Skeleton, SkeletonGroup, Stack } from '@/components/ui';
import { radius } from '@/constants/dimensions';

const BUBBLES = [
  { width: '72%', height: 64, align: 'flex-start' },
  { width: '48%', height: 42, align: 'flex-end' },
  { width: '60%', height: 42, align: 'flex-start' },
  { width: '66%', height: 64, align: 'flex-end' },
] as const;

export function MessageSkeleton({ count = BUBBLES.length }: { count?: number }) {
  return (
    <SkeletonGroup>
      {BUBBLES.slice(0, count).map(({ align, ...size }) => (
        <Stack key={size.width} align={align}>
          <Skeleton {...size} borderRadius={radius.card} />
        </Stack>
      ))}
    </SkeletonGroup>
  );
}
