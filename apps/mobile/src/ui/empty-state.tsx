import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, type ButtonAction } from './button';
import { CenteredMessage } from './centered-message';
import { Illustration, type IllustrationName } from './illustration';
import { Text } from './text';
import { createStyles } from './theme/create-styles';
import { RADII, SPACING } from './theme/tokens';
import { useIsNarrow } from './use-is-narrow';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonAction;
  secondaryActions?: ButtonAction[];
  /** Set inside a list or scroll view. Otherwise the state fills its parent and scrolls. */
  isInline?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  secondaryActions = [],
  isInline = false,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const pictureSize = isNarrow ? 48 : 88;
  const content = (
    <View style={[styles.content, isNarrow && styles.narrowContent]}>
      <View style={[styles.picture, { padding: pictureSize / 3 }]}>
        <Illustration name={illustration} size={pictureSize} />
      </View>
      <View style={styles.text}>
        <Text variant="section" align="center">
          {title}
        </Text>
        {message !== undefined && <CenteredMessage message={message} />}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryActions.map((secondaryAction) => (
          <Button key={secondaryAction.label} variant="text" {...secondaryAction} />
        ))}
      </View>
    </View>
  );
  if (isInline) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {content}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  narrowContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  picture: { borderRadius: RADII.pill, backgroundColor: colors.accentTint },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
  actions: { width: '100%', maxWidth: 360, gap: SPACING.xs },
}));
