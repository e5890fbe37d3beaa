def get_error_code(response):
    """Returns the code of the only error in the response's envelope."""
    [error] = response.json()["errors"]
    return error["code"]
