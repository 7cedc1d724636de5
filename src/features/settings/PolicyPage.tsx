import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SPACING } from '@/theme/metrics';

export interface Policy {
  title: string;
  headline: string;
  summary: string;
  sections: readonly { icon: LucideIcon; heading: string; text: string }[];
}

export function PolicyPage({ policy }: { policy: Policy }): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenFrame
      title={policy.title}
      leading={<IconButton icon={X} label="Close" onPress={navigation.goBack} />}
    >
      <View style={styles.introduction}>
        <AppText role="heading" variant="headline">
          {policy.headline}
        </AppText>
        <AppText tone="muted">{policy.summary}</AppText>
      </View>
      {policy.sections.map(({ icon, heading, text }) => (
        <Card key={heading} style={styles.section}>
          <View style={styles.sectionHeader}>
            <IconTile icon={icon} />
            <AppText role="heading" variant="heading" style={styles.heading}>
              {heading}
            </AppText>
          </View>
          <AppText>{text}</AppText>
        </Card>
      ))}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  section: { gap: SPACING.sm },
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: { flex: 1 },
});
