import { View } from "react-native";
import AppText from "../../components/AppText";
import Avatar from "../../components/Avatar";
import Panel from "../../components/Panel";
import PersonActions from "../../components/people/PersonActions";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import StatusPill from "../../components/StatusPill";
import { formatPersonName } from "../../helpers/format";
import usePerson from "../../hooks/people/usePerson";
import useTranslation from "../../hooks/useTranslation";

export default function PersonScreen({ route }) {
  const { t } = useTranslation();
  const query = usePerson(route.params.id);
  return (
    <Screen title={t("people.profile")}>
      <QueryState query={query}>
        {(person) => (
          <ScrollBody>
            <Panel className="items-center py-8">
              <Avatar person={person} size={104} />
              <AppText variant="title" align="center">
                {formatPersonName(person)}
              </AppText>
              <View className="mb-3 w-full flex-row flex-wrap justify-center gap-2">
                {person.groupNames.map((name) => (
                  <StatusPill key={name} label={name} />
                ))}
              </View>
              <PersonActions person={person} />
            </Panel>
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
