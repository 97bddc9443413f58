import type { MarkedToken, Token, Tokens } from 'marked';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER_RADII, createStylesHook } from '../../../../theme';
import { Column, Divider, Row, Text } from '../../../../ui';
import { narrowTokens, parseMarkdown } from '../../model/parseMarkdown';
import { MarkdownSpans } from './MarkdownSpans';

function getListMarker(list: Tokens.List, item: Tokens.ListItem, index: number): string {
  if (item.task) return item.checked ? '✓' : '○';
  return list.ordered ? `${Number(list.start) + index}.` : '•';
}

function ListBlock({ list }: { list: Tokens.List }): ReactNode {
  const styles = useStyles();

  return (
    <Column gap={8} role="list">
      {list.items.map((item, index) => (
        <Row key={index} role="listitem" align="flex-start">
          <Text variant="amount" color="brandText" align="center" style={styles.listMarker}>
            {getListMarker(list, item, index)}
          </Text>
          <Column fill gap={8}>
            <Blocks tokens={item.tokens} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function TableBlock({ table }: { table: Tokens.Table }): ReactNode {
  const styles = useStyles();

  return (
    <View>
      {[table.header, ...table.rows].map((cells, rowIndex) => (
        <Row key={rowIndex} align="flex-start" style={styles.tableRow}>
          {cells.map(({ header, align, tokens }, columnIndex) => (
            <Text
              key={columnIndex}
              fill
              variant={header ? 'strong' : 'body'}
              align={align ?? 'left'}
            >
              <MarkdownSpans tokens={tokens} />
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

function Block({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();

  switch (token.type) {
    case 'heading':
      return (
        <Text variant={token.depth <= 2 ? 'heading' : 'strong'} role="heading">
          <MarkdownSpans tokens={token.tokens} />
        </Text>
      );
    case 'paragraph':
    case 'text':
      return (
        <Text selectable>
          <MarkdownSpans tokens={token.tokens} />
        </Text>
      );
    case 'list':
      return <ListBlock list={token} />;
    case 'table':
      return <TableBlock table={token} />;
    case 'blockquote':
      return (
        <Column gap={4} style={styles.callout}>
          <Text variant="smallStrong" color="warning">
            Важно
          </Text>
          <Blocks tokens={token.tokens} />
        </Column>
      );
    case 'code':
    case 'html':
      return <Text selectable>{token.text.trim()}</Text>;
    case 'hr':
      return <Divider />;
    default:
      return null;
  }
}

function Blocks({ tokens }: { tokens: Token[] }): ReactNode {
  return narrowTokens(tokens).map((token, index) => <Block key={index} token={token} />);
}

export function MarkdownView({ markdown }: { markdown: string }): ReactNode {
  const tokens = useMemo(() => parseMarkdown(markdown), [markdown]);

  return (
    <Column gap={12}>
      <Blocks tokens={tokens} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  listMarker: { minWidth: 20 },
  tableRow: { paddingVertical: 8, borderBottomWidth: 1, borderBottomColor: colors.border },
  callout: { padding: 12, borderRadius: CORNER_RADII.tile, backgroundColor: colors.warningTint },
}));
