import AdoptionPanel from "../../components/admin/AdoptionPanel";
import ConsoleScreen from "../../components/admin/ConsoleScreen";
import BarChart from "../../components/BarChart";
import Button from "../../components/Button";
import MenuRow from "../../components/MenuRow";
import MenuSection from "../../components/MenuSection";
import Panel from "../../components/Panel";
import QueryState from "../../components/QueryState";
import ScrollBody from "../../components/ScrollBody";
import SectionLabel from "../../components/SectionLabel";
import { ADMIN_SECTIONS } from "../../constants/adminSections";
import { useAdoption } from "../../hooks/admin/useAdminQueries";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";

export default function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const query = useAdoption();
  const bars = (query.data ?? [])
    .filter((group) => !group.isEveryone && group.memberCount > 0)
    .map(({ name, signedInCount, memberCount }) => ({
      label: name,
      count: signedInCount,
      total: memberCount,
      detail: t("admin.signedInRatio", { signedInCount, memberCount }),
    }));

  return (
    <ConsoleScreen title={t("admin.title")}>
      <ScrollBody>
        <QueryState query={query}>
          {([everyone]) => <AdoptionPanel everyone={everyone} />}
        </QueryState>
        {!isWide && (
          <MenuSection>
            {ADMIN_SECTIONS.map(({ screen, icon, labelKey, hintKey }) => (
              <MenuRow
                key={screen}
                icon={icon}
                label={t(labelKey)}
                hint={t(hintKey)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </MenuSection>
        )}
        {bars.length > 0 && (
          <Panel>
            <SectionLabel>{t("admin.signedInByGroup")}</SectionLabel>
            <BarChart bars={bars} />
            {query.hasNextPage && (
              <Button
                variant="text"
                label={t("common.loadMore")}
                isBusy={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </Panel>
        )}
      </ScrollBody>
    </ConsoleScreen>
  );
}
