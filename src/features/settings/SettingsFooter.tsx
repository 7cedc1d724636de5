import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TextButton } from '@/components/TextButton';
import { SPACING } from '@/theme/metrics';
import { version } from '../../../package.json';

export function SettingsFooter(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <AppText variant="caption" tone="muted" isCentered>
        Spinery {version}
      </AppText>
      <TextButton label="Terms of Use" onPress={() => navigation.navigate('Terms')} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: SPACING.md },
});
