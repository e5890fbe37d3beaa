from config.environment import env

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["oriste.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["rest_framework.parsers.JSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["oriste.core.renderers.OrjsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "oriste.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "oriste.core.openapi.OperationSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
    # Without this, a caller's own X-Forwarded-For header would be its identity in rate limits.
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
}

DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "oriste.core.errors.ApiExceptionHandler",
    "EXCEPTION_FORMATTER_CLASS": "oriste.core.errors.CamelCaseErrorFormatter",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Oriste API",
    "VERSION": "0.1.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "DISABLE_DOCSTRING_DESCRIPTIONS": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "PREPROCESSING_HOOKS": ["oriste.core.openapi.name_enums_after_choices"],
    "POSTPROCESSING_HOOKS": [
        "oriste.core.openapi.add_event_component",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
}
