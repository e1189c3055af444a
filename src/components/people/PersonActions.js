import { useNavigation } from "@react-navigation/native";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { View } from "react-native";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import Button from "../Button";
import StatusPill from "../StatusPill";

export default function PersonActions({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (person.id === useCurrentUser().id) {
    return (
      <Button
        variant="secondary"
        label={t("people.editProfile")}
        onPress={() => navigation.navigate("Profile")}
      />
    );
  }
  if (person.isActive === false) return <StatusPill label={t("people.formerColleague")} />;
  return (
    <View className="w-full max-w-xs gap-2">
      <Button
        icon={MessageCircle}
        label={t("people.message")}
        onPress={() => navigation.navigate("DirectChat", { userId: person.id })}
      />
      <Button
        variant="secondary"
        icon={HeartHandshake}
        label={t("cards.compose")}
        onPress={() => navigation.navigate("NewCard", { recipientId: person.id })}
      />
    </View>
  );
}
