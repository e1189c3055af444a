import { useFormState, useWatch } from "react-hook-form";

/** The `start`, `end` and `allDay` of `form`, their errors, and a setter for several at once. */
export default function useFormPeriod(form) {
  const { control } = form;
  const [start, end, allDay] = useWatch({ control, name: ["start", "end", "allDay"] });
  const { errors, isSubmitted } = useFormState({ control });

  function changePeriod(changes) {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field, value, { shouldDirty: true });
    }
    if (isSubmitted) form.trigger(["start", "end"]);
  }

  return { period: { start, end, allDay }, errors, changePeriod };
}
