import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useRequestErrorMessage } from "@/src/lib/hooks/use-request-error-message";
import type { RequestError, RequestResult } from "@/src/lib/sync/api-client";
import { findErrorField, getIssueMessage, type FormField } from "./field-errors";

export type FormStatus = { formError?: string; isSubmitting: boolean };

/**
 * The state of a form whose fields are named like the request's body. The API client validates the
 * body against the protocol's schema, so the form declares no rules of its own.
 */
export function useRequestForm<Field extends FormField = never>(
  initialValues: Record<Field, string>,
  onInvalidField?: (field: NoInfer<Field>) => void,
) {
  const { t } = useTranslation();
  const getErrorMessage = useRequestErrorMessage();
  const [values, setValues] = useState(initialValues);
  const [fieldErrors, setFieldErrors] = useState<Partial<Record<Field, string>>>({});
  const [formError, setFormError] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);
  // The keyboard's submit key can fire again before `isSubmitting` has rendered.
  const isSubmittingRef = useRef(false);
  const fields = Object.keys(values) as Field[];

  function showError(error: RequestError | undefined) {
    const messages: Partial<Record<Field, string>> = {};
    for (const field of fields) {
      const issue = error?.issues?.find(({ path }) => path === field);
      if (issue) messages[field] = getIssueMessage(t, field, issue.code);
    }
    const errorField = error && findErrorField(error.code, fields);
    if (errorField) messages[errorField] = getErrorMessage(error);
    setFieldErrors(messages);
    const invalidField = fields.find((field) => messages[field]);
    setFormError(error && !invalidField ? getErrorMessage(error) : undefined);
    if (invalidField) onInvalidField?.(invalidField);
  }

  async function submitRequest<Data>(
    sendRequest: () => Promise<RequestResult<Data>>,
    onSuccess: (data: Data) => void,
  ) {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setIsSubmitting(true);
    const result = await sendRequest();
    isSubmittingRef.current = false;
    setIsSubmitting(false);
    showError(result.error);
    if (!result.error) onSuccess(result.data);
  }

  function setValue(field: Field, value: string) {
    setValues((current) => ({ ...current, [field]: value }));
    setFieldErrors((current) => ({ ...current, [field]: undefined }));
    setFormError(undefined);
  }

  return {
    values,
    /** A failure that belongs to no field. */
    formError,
    isSubmitting,
    setValue,
    submitRequest,
    clearErrors: () => showError(undefined),
    getFieldProps: (field: Field) => ({
      value: values[field],
      error: fieldErrors[field],
      onChangeText: (value: string) => setValue(field, value),
    }),
  };
}
