import { useField } from "formik";

/** Binds a control to the enclosing Formik form. `error` is set once the field has been touched. */
export function useFormField<Value>(name: string) {
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<Value>(name);

  return {
    value,
    error: touched ? error : undefined,
    setValue,
    markTouched: () => setTouched(true, false),
  };
}
