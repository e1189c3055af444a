import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { timestampSchema } from "../../../common/validation";
import { toDay } from "../../helpers/days";
import { getDayRange } from "../../helpers/planner/dayRanges";
import { getDefaultSlot } from "../../helpers/planner/slots";
import { showWriteToast } from "../../libs/toast";
import { useQueuedWrite } from "../outbox/useQueuedWrites";
import useDiscardGuard from "../useDiscardGuard";
import useSchemaForm from "../useSchemaForm";
import useTranslation from "../useTranslation";
import { saveItem } from "./writes";

function getInitialPeriod({ start, end }) {
  const isValid = [start, end].every((time) => timestampSchema.safeParse(time).success);
  return isValid ? { start, end } : getDefaultSlot(toDay(new Date()));
}

/**
 * The form of an event or a booking. Each field starts with its value in the refused write that
 * the route names, or else in `item`, or else in `emptyValues`.
 */
export default function useItemForm({ type, schema, item, emptyValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params = {} } = useRoute();
  const refusedWrite = useQueuedWrite(params.writeId);
  // Changes are measured against the item as it was when the form opened.
  const [original] = useState(item);

  const defaults = { title: "", description: "", ...getInitialPeriod(params), ...emptyValues };
  const knownValues = { ...defaults, ...original, ...refusedWrite?.request.data };
  const form = useSchemaForm(
    schema,
    Object.fromEntries(Object.keys(defaults).map((field) => [field, knownValues[field]])),
  );
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  /** A calendar below the form turns to `day`, so that the saved item is in view. */
  function closeForm(day) {
    const isAboveCalendar = navigation.getState().routes.at(-2)?.name === "Planner";
    if (isAboveCalendar) navigation.popTo("Planner", { day }, { merge: true });
    else navigation.goBack();
  }

  async function saveValues(values, displayFields) {
    const outcome = await saveItem({ type, original, values, displayFields, refusedWrite });
    showWriteToast(outcome, t("common.saved"));
    allowLeaving();
    closeForm(getDayRange(values).firstDay);
  }

  return { form, refusedWrite, saveValues };
}
