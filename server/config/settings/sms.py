SMS_BACKEND = "oriste.providers.sms.KannelBackend"
