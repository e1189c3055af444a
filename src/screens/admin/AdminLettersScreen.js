import { View } from "react-native";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import LetterIssuer from "../../components/admin/LetterIssuer";
import { GroupFilter } from "../../components/admin/UserFilters";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import MenuSection from "../../components/MenuSection";
import Panel from "../../components/Panel";
import PersonRow from "../../components/people/PersonRow";
import QueryState from "../../components/QueryState";
import ScrollBody from "../../components/ScrollBody";
import { useUserCount, useUsers } from "../../hooks/admin/useAdminQueries";
import useTranslation from "../../hooks/useTranslation";

export default function AdminLettersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const groupId = route.params?.groupId;
  const filter = { status: "neverSignedIn", groupId };
  const query = useUsers(filter);
  const count = useUserCount(filter);
  return (
    <ConsoleScreen title={t("letters.title")}>
      <QueryState query={query}>
        {(recipients) => (
          <ScrollBody>
            <Panel>
              <LetterIssuer scope={{ groupIds: groupId && [groupId] }} disabled={count === 0}>
                <View className="flex-row flex-wrap items-center justify-between gap-x-4">
                  <AppText variant="strong" className="shrink">
                    {count > 0 ? t("letters.recipientCount", { count }) : t("letters.noneNeeded")}
                  </AppText>
                  <GroupFilter
                    value={groupId}
                    onChange={(id) => navigation.setParams({ groupId: id })}
                  />
                </View>
              </LetterIssuer>
            </Panel>
            <MenuSection>
              {recipients.map((user) => (
                <PersonRow key={user.id} person={user} />
              ))}
            </MenuSection>
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t("admin.showNeverSignedIn")}
                onPress={() => navigation.navigate("AdminUsers", filter)}
              />
            )}
          </ScrollBody>
        )}
      </QueryState>
    </ConsoleScreen>
  );
}
