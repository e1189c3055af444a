import { ScrollView, View } from "react-native";

/** Scrolls `children` in a padded column of reading width, 16 apart. */
export default function ScrollBody({ children, ...props }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0} {...props}>
      <View className="w-full max-w-reading gap-4 self-center p-4 pb-8">{children}</View>
    </ScrollView>
  );
}
