import { lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { useMemo } from 'react';

import { Divider, Row, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { MarkdownInline } from './MarkdownInline';

/** Renders Markdown as native views. HTML is shown as text and never interpreted. */
export function Markdown({ source }: { source: string }) {
  const tokens = useMemo(() => lexer(source), [source]);
  return (
    <Stack>
      <Blocks tokens={tokens} />
    </Stack>
  );
}

function Blocks({ tokens }: { tokens: Token[] }) {
  return tokens.map((token, index) => <Block key={index} token={token as MarkedToken} />);
}

function Block({ token }: { token: MarkedToken }) {
  const styles = useStyles();
  switch (token.type) {
    case 'space':
      return null;
    case 'hr':
      return <Divider />;
    case 'heading':
      return (
        <Text
          role="heading"
          aria-level={2}
          variant={token.depth <= 2 ? 'section' : 'button'}
          style={styles.heading}
        >
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'blockquote':
      return (
        <Stack style={styles.quote}>
          <Blocks tokens={token.tokens} />
        </Stack>
      );
    case 'list':
      return <List list={token} />;
    case 'table':
      return <Table table={token} />;
    default:
      return <Paragraph tokens={('tokens' in token && token.tokens) || [token]} />;
  }
}

function Paragraph({ tokens }: { tokens: Token[] }) {
  return (
    <Text selectable variant="reading">
      <MarkdownInline tokens={tokens} />
    </Text>
  );
}

function List({ list }: { list: Tokens.List }) {
  const styles = useStyles();
  return (
    <Stack role="list" gap="sm">
      {list.items.map((item, index) => (
        <Row key={index} role="listitem" align="flex-start" gap="sm">
          <Text variant="reading" color="accent" align="center" style={styles.marker}>
            {list.ordered ? `${Number(list.start) + index}.` : '•'}
          </Text>
          <Stack fill gap="sm">
            <Blocks tokens={item.tokens} />
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

/** Columns do not fit a phone, so each row becomes a panel of labelled values. */
function Table({ table }: { table: Tokens.Table }) {
  const styles = useStyles();
  return table.rows.map((cells, rowIndex) => (
    <Stack key={rowIndex} gap="sm" style={styles.tableRow}>
      {cells.map((cell, columnIndex) => (
        <Stack key={columnIndex} gap={0}>
          <Text variant="metadataStrong" color="secondary">
            <MarkdownInline tokens={table.header[columnIndex]?.tokens ?? []} />
          </Text>
          <Paragraph tokens={cell.tokens} />
        </Stack>
      ))}
    </Stack>
  ));
}

const useStyles = createStyleHook((palette) => ({
  heading: { marginTop: spacing.md },
  quote: {
    marginTop: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  marker: { minWidth: spacing.xl, flexShrink: 0, fontVariant: ['tabular-nums'] },
  tableRow: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: palette.recessed,
  },
}));
