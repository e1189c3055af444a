import { useFormState } from "react-hook-form";
import Notice from "./Notice";

/** The error of the last submission that belongs to no single field. */
export default function FormError({ form }) {
  const { errors } = useFormState({ control: form.control });
  return errors.root ? <Notice tone="danger" message={errors.root.message} /> : null;
}
