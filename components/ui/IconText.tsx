import type { ColorName } from '@/constants/palette';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

/** One item of metadata, such as "2 files" after a paper clip. */
export function IconText({ icon, text, color = 'muted' }: IconTextProps) {
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={16} color={color} />
      <Text variant="metadata" color={color}>
        {text}
      </Text>
    </Row>
  );
}
