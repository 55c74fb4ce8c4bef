import type { MarkedToken, Token } from 'marked';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Text } from 'react-native';

import { fontFamilies } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import { showToast } from '@/context/toast';

const WEB_LINK_PATTERN = /^https?:\/\//i;

/** Renders inline tokens as nested native text, which inherits the enclosing block's style. */
export function MarkdownInline({ tokens }: { tokens: Token[] }) {
  return tokens.map((token, index) => <InlineToken key={index} token={token as MarkedToken} />);
}

function InlineToken({ token }: { token: MarkedToken }): ReactNode {
  const styles = useStyles();
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <Text style={styles[token.type]}>
          <MarkdownInline tokens={token.tokens} />
        </Text>
      );
    case 'link':
      return (
        <WebLink url={token.href}>
          <MarkdownInline tokens={token.tokens} />
        </WebLink>
      );
    case 'br':
      return '\n';
    default:
      // A single line break in the source is a space, as in every Markdown renderer.
      return 'text' in token ? token.text.replace(/\n/g, ' ') : token.raw;
  }
}

function WebLink({ url, children }: PropsWithChildren<{ url: string }>): ReactNode {
  const { t } = useTranslation('articles');
  const styles = useStyles();
  if (!WEB_LINK_PATTERN.test(url)) return children;
  const openLink = () => {
    Linking.openURL(url).catch(() => showToast(t('linkFailed'), { tone: 'error' }));
  };
  return (
    <Text role="link" onPress={openLink} style={styles.link}>
      {children}
    </Text>
  );
}

const useStyles = createStyleHook((palette) => ({
  strong: { fontFamily: fontFamilies.semibold },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { color: palette.accent, textDecorationLine: 'underline' },
}));
