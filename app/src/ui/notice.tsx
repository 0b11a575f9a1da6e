import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { type Glyph, Icon } from './icon';
import { Panel, Row, Stack } from './layout';
import { Text } from './text';

const TONES = {
  info: { fill: 'actionTint', ink: 'action', glyph: Info },
  caution: { fill: 'cautionTint', ink: 'caution', glyph: CircleAlert },
  danger: { fill: 'dangerTint', ink: 'danger', glyph: CircleAlert },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: Glyph;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', icon, children }: NoticeProps) {
  const { fill, ink, glyph } = TONES[tone];
  return (
    <Panel color={fill}>
      <Row gap="md" align="flex-start" role={tone === 'danger' ? 'alert' : 'status'}>
        <Icon glyph={icon ?? glyph} color={ink} />
        <Stack grow>
          {title && <Text variant="strong">{title}</Text>}
          <Text variant="caption">{message}</Text>
        </Stack>
      </Row>
      {children}
    </Panel>
  );
}
