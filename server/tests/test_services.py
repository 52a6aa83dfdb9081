import pytest

from tests.services import require_separate_data, reset_services


@pytest.mark.parametrize(
    ("name", "url"),
    [("database_url", "postgresql:///hessa_dev"), ("redis_url", "redis://127.0.0.1:6379")],
)
def test_run_refuses_the_development_data(settings, name, url):
    unsafe_settings = settings.model_copy(update={name: url})

    with pytest.raises(pytest.exit.Exception, match=f"TEST_{name.upper()}"):
        require_separate_data(unsafe_settings)


@pytest.mark.parametrize(
    ("name", "url"),
    [("database_url", "postgresql:///absent?host={}"), ("redis_url", "unix://{}/absent")],
)
def test_unreachable_service_ends_the_run_with_its_variable(settings, tmp_path, name, url):
    broken_settings = settings.model_copy(update={name: url.format(tmp_path)})

    with pytest.raises(pytest.exit.Exception, match=f"TEST_{name.upper()}"):
        reset_services(broken_settings)
