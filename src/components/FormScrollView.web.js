import { ScrollView } from "react-native";

/** Browsers scroll the focused input into view themselves. */
export default function FormScrollView(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
