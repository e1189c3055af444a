import { useMemo, useRef, useState } from "react";
import { useChat } from "../../hooks/chats/useChat";
import DropZone from "../media/DropZone";
import QueryState from "../QueryState";
import ChatComposer from "./ChatComposer";
import ChatHistory from "./ChatHistory";
import MessageActionSheet from "./MessageActionSheet";
import ReadersSheet from "./ReadersSheet";

/** One open chat. The composer holds its own state, so that typing renders nothing else. */
export default function ChatPane({ chatId, sourceId, writeId }) {
  const { query, chat } = useChat(chatId);
  const composerRef = useRef(null);
  const historyRef = useRef(null);
  const [actionMessage, setActionMessage] = useState(null);
  const [readersMessage, setReadersMessage] = useState(null);
  const handlers = useMemo(
    () => ({
      onOpenActions: setActionMessage,
      onReply: (message) => composerRef.current?.startReply(message),
    }),
    [],
  );

  if (!chat) return <QueryState query={query} />;
  return (
    <DropZone onFiles={(files) => composerRef.current.addFiles(files)}>
      <ChatHistory ref={historyRef} chat={chat} sourceId={sourceId} handlers={handlers} />
      <ChatComposer
        ref={composerRef}
        chatId={chatId}
        writeId={writeId}
        onSend={() => historyRef.current.showNewest()}
      />
      {actionMessage && (
        <MessageActionSheet
          message={actionMessage}
          onReply={handlers.onReply}
          onEdit={(message) => composerRef.current?.startEdit(message)}
          onShowReaders={chat.kind === "group" ? setReadersMessage : undefined}
          onClose={() => setActionMessage(null)}
        />
      )}
      {readersMessage && (
        <ReadersSheet message={readersMessage} onClose={() => setReadersMessage(null)} />
      )}
    </DropZone>
  );
}
