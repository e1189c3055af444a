import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import BarChart from "../BarChart";
import Panel from "../Panel";
import RateDonut from "../RateDonut";
import PostText from "./PostText";
import ReminderButton from "./ReminderButton";

/** `metric` is "opened" or "acknowledged". */
function MetricPanel({ reach, metric, label, tone, children }) {
  const { t } = useTranslation();
  const describeShare = (counts) =>
    t("news.reach.share", { part: counts[metric], total: counts.audience });
  const bars = reach.groups.map((group) => ({
    label: group.name,
    count: group[metric],
    total: group.audience,
    detail: describeShare(group),
  }));
  return (
    <Panel className="md:flex-1">
      <RateDonut
        label={label}
        hint={describeShare(reach)}
        count={reach[metric]}
        total={reach.audience}
        tone={tone}
      />
      {bars.length > 0 && <BarChart bars={bars} tone={tone} />}
      {children}
    </Panel>
  );
}

export default function ReachSummary({ post, reach }) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <PostText variant="heading" text={post.title} />
      <View className="gap-3 md:flex-row">
        {post.mustRead && (
          <MetricPanel
            reach={reach}
            metric="acknowledged"
            label={t("news.reach.acknowledged")}
            tone="success"
          >
            <ReminderButton post={post} reach={reach} />
          </MetricPanel>
        )}
        <MetricPanel reach={reach} metric="opened" label={t("news.reach.opened")}>
          <AppText variant="small" tone="muted">
            {t("news.reach.privacyHint")}
          </AppText>
        </MetricPanel>
      </View>
    </View>
  );
}
