export interface ModerationCallables {
  flagReport: { request: { reportId: string; flagReason?: string }; response: object };
}
