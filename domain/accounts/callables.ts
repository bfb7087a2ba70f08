export interface AccountCallables {
  deleteAccount: { request: object; response: object };
}
