import '@react-native-segmented-control/segmented-control';

// The library's Flow types declare these props; its TypeScript types omit them.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: readonly string[];
    accessibilityHintSeperator?: string;
  }
}
