import type { MarkedToken, Token, Tokens } from 'marked';
import type { ReactNode } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { useDevice } from '../../../../device/DeviceContext';
import { showToast } from '../../../../stores/toastStore';
import { createStylesHook } from '../../../../theme';
import { isOpenableLink, narrowTokens } from '../../model/parseMarkdown';

function LinkSpan({ link }: { link: Tokens.Link }): ReactNode {
  const styles = useStyles();
  const { openUrl } = useDevice();
  const label = <MarkdownSpans tokens={link.tokens} />;

  function openLink(): void {
    openUrl(link.href).catch(() => showToast('error', 'Не удалось открыть ссылку.'));
  }

  return isOpenableLink(link.href) ? (
    <NativeText role="link" onPress={openLink} style={styles.link}>
      {label}
    </NativeText>
  ) : (
    label
  );
}

function Span({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();

  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <NativeText style={styles[token.type]}>
          <MarkdownSpans tokens={token.tokens} />
        </NativeText>
      );
    case 'codespan':
      return <NativeText style={styles.code}>{token.text}</NativeText>;
    case 'link':
      return <LinkSpan link={token} />;
    case 'br':
      return '\n';
    default:
      // An HTML tag appears as typed and an image as its description.
      return 'text' in token ? token.text : token.raw;
  }
}

/** Must be inside a `Text`. The spans are native texts, which inherit its size and colour. */
export function MarkdownSpans({ tokens }: { tokens: Token[] | undefined }): ReactNode {
  return narrowTokens(tokens).map((token, index) => <Span key={index} token={token} />);
}

const useStyles = createStylesHook((colors) => ({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    backgroundColor: colors.inset,
  },
  link: { color: colors.brandText, textDecorationLine: 'underline' },
}));
