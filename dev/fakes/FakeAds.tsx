import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

const styles = StyleSheet.create({
  ad: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#d9dde3' },
  splash: { flex: 1 },
  banner: { height: 50 },
  text: { color: '#30363f', fontFamily: 'Inter_600SemiBold', fontSize: 15 },
});

export function FakeSplashAd(): ReactNode {
  return (
    <View style={[styles.ad, styles.splash]}>
      <Text style={styles.text}>Test splash ad</Text>
    </View>
  );
}

export function FakeBannerAd(): ReactNode {
  return (
    <View style={[styles.ad, styles.banner]}>
      <Text style={styles.text}>Test banner ad</Text>
    </View>
  );
}
