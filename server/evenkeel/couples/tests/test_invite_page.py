def test_page_links_to_the_app(client):
    assert 'href="evenkeel://join/ABC234"' in client.get("/join/abc-234").text


def test_malformed_code_is_not_echoed(client):
    response = client.get("/join/<img src=x>")
    assert response.status_code == 404
    assert "src=x" not in response.text


def test_page_forbids_framing(client):
    assert client.get("/join/ABC234")["X-Frame-Options"] == "DENY"
