from functools import cache

import httpx

# Without a context, httpx loads the CA bundle for each request, which takes 30 ms.
get_ssl_context = cache(httpx.create_ssl_context)
