import { useState } from "react";
import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { useMembers } from "../../hooks/chats/useChat";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";
import PagedList from "../PagedList";
import PersonRow from "../people/PersonRow";
import SectionLabel from "../SectionLabel";
import StatusPill from "../StatusPill";
import MemberActionSheet from "./MemberActionSheet";

export default function MemberList({ chat, header }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useMembers(chat);
  const [selectedMember, setSelectedMember] = useState(null);

  function renderMember(member, index) {
    const isSelf = member.id === user.id;
    return (
      <View
        className={joinClasses(
          "mx-4 overflow-hidden",
          index === 0 && "rounded-t-2xl",
          index === query.data.length - 1 && "rounded-b-2xl",
        )}
      >
        <PersonRow
          person={member}
          hint={isSelf ? t("chats.you") : undefined}
          onPress={isSelf ? undefined : () => setSelectedMember(member)}
        >
          {member.isAdmin && <StatusPill tone="brand" label={t("chats.admin")} />}
        </PersonRow>
      </View>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderMember}
        header={
          <View className="gap-5 px-4 pb-2 pt-4">
            {header}
            <SectionLabel className="px-1">{t("chats.members")}</SectionLabel>
          </View>
        }
      />
      {selectedMember && (
        <MemberActionSheet
          chat={chat}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
