import { useApiList, useApiMutation } from './requests';

const APPLICATION_OPTIONS = { invalidates: ['products', 'library'] };
const TEMPLATE_OPTIONS = { invalidates: ['campTemplates'] };

export function useCampApplications(id, status) {
  return useApiList({
    queryKey: ['products', id, 'applications', { status }],
    path: '/products/{id}/applications',
    params: { path: { id }, query: { status } },
  });
}

export function useOwnApplications() {
  return useApiList({ queryKey: ['library', 'applications'], path: '/applications' });
}

export function useSubmitApplication(id) {
  return useApiMutation(
    (api, message) =>
      api.post('/products/{id}/applications', { params: { path: { id } }, body: { message } }),
    APPLICATION_OPTIONS
  );
}

export function useSetApplicationStatus() {
  return useApiMutation(
    (api, { id, status }) =>
      api.patch('/applications/{id}', { params: { path: { id } }, body: { status } }),
    APPLICATION_OPTIONS
  );
}

export function useCampTemplates() {
  return useApiList({ queryKey: ['campTemplates'], path: '/camp-templates' });
}

export function useCreateCampTemplate() {
  return useApiMutation((api, body) => api.post('/camp-templates', { body }), TEMPLATE_OPTIONS);
}

export function useRenameCampTemplate() {
  return useApiMutation(
    (api, { id, name }) =>
      api.patch('/camp-templates/{id}', { params: { path: { id } }, body: { name } }),
    TEMPLATE_OPTIONS
  );
}

export function useDeleteCampTemplate() {
  return useApiMutation(
    (api, id) => api.delete('/camp-templates/{id}', { params: { path: { id } } }),
    TEMPLATE_OPTIONS
  );
}
