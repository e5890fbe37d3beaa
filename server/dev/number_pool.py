from oriste.accounts.models import BusinessNumber

POOL_SIZE = 1000


def fill_number_pool() -> None:
    """Adds 210 000 0100 and the numbers after it, unless they are already in the pool."""
    numbers = [BusinessNumber(number=f"+30210000{100 + index:04}") for index in range(POOL_SIZE)]
    BusinessNumber.objects.bulk_create(numbers, ignore_conflicts=True)
