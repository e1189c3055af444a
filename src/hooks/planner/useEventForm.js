import { eventFormSchema } from "../../../common/planner";
import { useCurrentUser } from "../people/useCurrentUser";
import useItemForm from "./useItemForm";

/** The form of a new event, or of `event`. */
export default function useEventForm(event) {
  const currentUser = useCurrentUser();
  const { form, saveValues } = useItemForm({
    type: "event",
    schema: eventFormSchema,
    item: event,
    emptyValues: { location: "", allDay: false, audienceGroupIds: [] },
  });
  const author = event?.author ?? currentUser;
  const submitForm = form.createSubmitHandler((values) =>
    saveValues(values, { author, authorId: author.id }),
  );
  return { form, submitForm };
}
