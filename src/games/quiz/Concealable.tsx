import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface ConcealableProps {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Hides a question while its timer is stopped. It keeps its space and loads its pictures. */
export function Concealable({ isVisible, style, children }: ConcealableProps) {
  return (
    <View aria-hidden={!isVisible} style={[style, !isVisible && styles.concealed]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ concealed: { opacity: 0 } });
