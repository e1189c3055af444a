import { get, set, useForm } from "react-hook-form";
import { validateInput } from "../../common/validation";
import { describeError, describeFieldError } from "../helpers/errorText";

const toFormError = (fieldError) => ({
  type: fieldError.code,
  message: describeFieldError(fieldError),
});

function resolveValues(schema, values) {
  const { data = {}, fields = {} } = validateInput(schema, values);
  const errors = {};
  for (const [path, fieldError] of Object.entries(fields))
    set(errors, path, toFormError(fieldError));
  return { values: data, errors };
}

/**
 * `useForm` with a schema from common/, plus `createSubmitHandler(submit)`. An error thrown by
 * `submit(values)` appears beside the fields that it names, or else in `<FormError>`.
 */
export default function useSchemaForm(schema, defaultValues) {
  const form = useForm({ defaultValues, resolver: (values) => resolveValues(schema, values) });

  function showError(error) {
    const ownFields = Object.entries(error.details?.fields ?? {}).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );
    for (const [index, [path, fieldError]] of ownFields.entries()) {
      form.setError(path, toFormError(fieldError), { shouldFocus: index === 0 });
    }
    if (ownFields.length === 0) {
      form.setError("root", { type: error.code, message: describeError(error) });
    }
  }

  function createSubmitHandler(submit) {
    return form.handleSubmit(async (values) => {
      try {
        await submit(values);
      } catch (error) {
        showError(error);
      }
    });
  }

  return { ...form, createSubmitHandler };
}
