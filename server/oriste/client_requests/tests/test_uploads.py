from datetime import timedelta
from functools import partial
from io import BytesIO

import pytest
import time_machine
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image
from rest_framework.test import APIClient

from dev.outbox import get_sent
from oriste.accounts.tests.factories import AccountFactory, CommittingApiClient, create_api_client
from oriste.client_requests.tests.factories import create_open_request, fetch_request
from oriste.client_requests.views import MAX_UPLOADS_PER_MINUTE
from oriste.core.tests.concurrency import run_concurrently
from oriste.core.tests.images import build_upload
from oriste.core.tests.responses import get_error_code


@pytest.fixture
def photo_request(account):
    return create_open_request(account, "photo")


@pytest.fixture
def count_stored_files(settings):
    return lambda: len(list(settings.MEDIA_ROOT.rglob("*.jpg")))


def build_uploads(indexes):
    return [build_upload(color=(index * 20, 0, 0)) for index in indexes]


def upload_photos(request, files, client_class=CommittingApiClient):
    return client_class().post(f"/requests/{request.public_token}/photos", {"photos": files}, format="multipart")


def get_errors(response):
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]


def test_upload_answers_the_request_with_one_push(api, photo_request, events):
    upload_photos(photo_request, build_uploads(range(3)))

    answered_request = fetch_request(api, photo_request)
    assert (answered_request["status"], len(answered_request["photoPaths"])) == ("answered", 3)
    assert [push["body"] for push in get_sent("pushes")] == ["Έστειλε 3 φωτογραφίες"]
    assert "request.answered" in [event["type"] for event in events]


def test_text_file_is_refused_and_the_other_photos_are_kept(api, photo_request):
    first_photo, second_photo = build_uploads(range(2))

    response = upload_photos(photo_request, [first_photo, SimpleUploadedFile("notes.jpg", b"plain text"), second_photo])

    assert get_errors(response) == [("photos.1", "photo_invalid")]
    assert len(fetch_request(api, photo_request)["photoPaths"]) == 2


def test_repeated_upload_counts_once(api, photo_request, count_stored_files):
    upload_photos(photo_request, build_uploads(range(5)))

    response = upload_photos(photo_request, build_uploads(range(5)))

    assert response.status_code == 201
    assert (count_stored_files(), len(get_sent("pushes"))) == (10, 1)


def test_request_takes_photos_until_it_has_five(photo_request, count_stored_files):
    upload_photos(photo_request, build_uploads(range(4)))

    response = upload_photos(photo_request, build_uploads([4, 5]))

    assert get_errors(response) == [("photos.1", "photo_limit_reached")]
    assert count_stored_files() == 10


def test_six_files_in_one_upload_are_refused(photo_request):
    assert get_errors(upload_photos(photo_request, build_uploads(range(6)))) == [("photos", "max_length")]


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_store_five_photos(photo_request, count_stored_files):
    responses = run_concurrently(
        *(partial(upload_photos, photo_request, [file], APIClient) for file in build_uploads(range(8)))
    )

    assert sorted(response.status_code for response in responses) == [201] * 5 + [400] * 3
    assert (photo_request.photos.count(), count_stored_files()) == (5, 10)


def test_expired_request_takes_no_photos(photo_request):
    with time_machine.travel(timedelta(days=7)):
        assert get_error_code(upload_photos(photo_request, build_uploads([0]))) == "request_expired"


def test_details_request_takes_no_photos(account):
    assert upload_photos(create_open_request(account, "details"), build_uploads([0])).status_code == 404


def test_uploads_are_rate_limited(photo_request):
    status_codes = [upload_photos(photo_request, []).status_code for _ in range(MAX_UPLOADS_PER_MINUTE + 1)]

    assert status_codes[-2:] == [400, 429]


def test_page_offers_the_remaining_count(anonymous_api, photo_request):
    upload_photos(photo_request, build_uploads(range(3)))

    assert "στείλτε ακόμη 2" in anonymous_api.get(f"/r/{photo_request.public_token}").text


def test_page_of_a_full_request_thanks_the_client(anonymous_api, photo_request):
    upload_photos(photo_request, build_uploads(range(5)))

    assert "Λάβαμε τις φωτογραφίες σας" in anonymous_api.get(f"/r/{photo_request.public_token}").text


@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
@pytest.mark.parametrize(("suffix", "expected_width"), [("", 960), ("/thumbnail", 480)])
def test_technician_downloads_the_photo(api, photo_request, suffix, expected_width):
    upload_photos(photo_request, [build_upload(Image.new("RGB", (960, 720)))])
    [path] = fetch_request(api, photo_request)["photoPaths"]

    assert Image.open(BytesIO(b"".join(api.get(path + suffix)))).width == expected_width


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_photo_is_served_to_nobody_else(api, anonymous_api, photo_request, suffix):
    upload_photos(photo_request, build_uploads([0]))
    [path] = fetch_request(api, photo_request)["photoPaths"]

    assert anonymous_api.get(path + suffix).status_code == 401
    assert create_api_client(AccountFactory()).get(path + suffix).status_code == 404


def test_deleting_the_client_removes_the_files(api, photo_request, count_stored_files):
    upload_photos(photo_request, build_uploads(range(2)))

    api.delete(f"/clients/{photo_request.client_id}")

    assert count_stored_files() == 0
