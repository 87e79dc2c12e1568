import pytest

from households.models import Household
from privacy.models import Export
from privacy.tests.helpers import populate_household


@pytest.fixture
def export(household: Household) -> Export:
    populate_household(household)
    return household.exports.get()
