import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { listLocalFiles, postFormSchema, toPostInput } from "../../helpers/postForm";
import { deletePostBackup, savePostBackup } from "../../libs/news/postBackup";
import { showErrorToast, showStorageErrorToast, showWriteToast } from "../../libs/toast";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import usePostSaves from "./usePostSaves";

const AUTOSAVE_DELAY_MS = 1500;

const serializeInput = (values) => JSON.stringify(toPostInput(values));

/** Keeps `values` on the device while `unsavedInput` is not null, in case the app ends. */
function useDeviceBackup(unsavedInput, values, createSnapshot) {
  const postId = useRoute().params?.id;
  const updateBackup = useEffectEvent(() =>
    unsavedInput === null
      ? deletePostBackup(postId)
      : savePostBackup(postId, createSnapshot(values), listLocalFiles(values)),
  );
  useEffect(() => {
    updateBackup().catch(showStorageErrorToast);
  }, [postId, unsavedInput]);
  useEffect(
    () => () => {
      deletePostBackup(postId).catch(showStorageErrorToast);
    },
    [postId],
  );
}

/** Calls `autosave` when `input` has not changed for a moment, and when the screen closes. */
function useAutosave(input, isPaused, autosave) {
  const navigation = useNavigation();
  const runAutosave = useEffectEvent(autosave);
  useEffect(() => {
    if (isPaused) return undefined;
    const timer = setTimeout(() => runAutosave(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [input, isPaused]);
  useEffect(() => navigation.addListener("beforeRemove", () => runAutosave()), [navigation]);
}

/**
 * The form of an edit `session`. A draft is saved to the server as it is typed. Changes to any other
 * post stay on the device until they are submitted, because its readers would see them.
 */
export default function usePostEditor(session, defaultChannelId) {
  const navigation = useNavigation();
  const initialValues = {
    ...session.values,
    channelId: session.values.channelId ?? defaultChannelId,
  };
  const form = useSchemaForm(postFormSchema, initialValues);
  const values = useWatch({ control: form.control });
  const saves = usePostSaves(session);
  const [savedInput, setSavedInput] = useState(() =>
    session.hasUnsavedValues ? null : serializeInput(initialValues),
  );
  // An autosave after a submission would turn the published post back into a draft.
  const isSubmitted = useRef(false);

  const input = serializeInput(values);
  const isDirty = input !== savedInput;
  const canAutosave =
    session.state === "draft" && !saves.hasConflict && postFormSchema.safeParse(values).success;
  const allowLeaving = useDiscardGuard(isDirty && !canAutosave);
  useDeviceBackup(isDirty ? input : null, values, saves.createSnapshot);
  useAutosave(input, !canAutosave || saves.isSending, () => {
    if (!isDirty || !canAutosave || isSubmitted.current) return;
    saves.enqueueDraft(values).then(() => setSavedInput(input), showErrorToast);
  });

  // From the first save on, the address names the post, so that a reload returns to it.
  useEffect(() => {
    if (saves.isQueued) navigation.setParams({ id: session.postId });
  }, [navigation, saves.isQueued, session.postId]);

  function submitPost(publication, sentMessage) {
    return form.createSubmitHandler(async () => {
      isSubmitted.current = true;
      try {
        showWriteToast(await saves.submitPost(form.getValues(), publication), sentMessage);
      } catch (error) {
        isSubmitted.current = false;
        throw error;
      }
      allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    })();
  }

  function overrideConflict() {
    form.clearErrors();
    setSavedInput(null);
    saves.overrideConflict();
  }

  const { hasConflict, isQueued, refusal } = saves;
  return { form, isDirty, isQueued, refusal, hasConflict, overrideConflict, submitPost };
}
