import useUnhandledEntryCount from "../forms/useUnhandledEntryCount";
import useOpenSurveyCount from "../surveys/useOpenSurveyCount";

/** How many things behind the More tab wait for the user. */
export default function useWaitingCount() {
  return useOpenSurveyCount() + useUnhandledEntryCount();
}
