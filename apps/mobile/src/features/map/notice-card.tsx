import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, type ButtonAction } from '../../ui/button';
import { Illustration, type IllustrationName } from '../../ui/illustration';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { FloatingPanel } from './floating-panel';

interface NoticeCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: ButtonAction;
  secondaryAction?: ButtonAction;
}

/** A compact empty state that leaves the map usable. */
export function NoticeCard({
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: NoticeCardProps): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <FloatingPanel announcement={title}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.summary}>
          {!isNarrow && <Illustration name={illustration} size={48} />}
          <View style={styles.text}>
            <Text variant="name" role="heading">
              {title}
            </Text>
            <Text variant="meta" color="secondaryText">
              {message}
            </Text>
          </View>
        </View>
        <Button {...action} />
        {secondaryAction && <Button variant="text" {...secondaryAction} style={styles.secondary} />}
      </ScrollView>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  secondary: { marginVertical: -SPACING.sm },
});
