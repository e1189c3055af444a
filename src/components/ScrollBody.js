import { View } from "react-native";
import FormScrollView from "./FormScrollView";

/** Scrolls `children` in a padded column of reading width, 16 apart. */
export default function ScrollBody({ children, ...props }) {
  return (
    <FormScrollView tabIndex={0} {...props}>
      <View className="w-full max-w-reading gap-4 self-center p-4 pb-8">{children}</View>
    </FormScrollView>
  );
}
