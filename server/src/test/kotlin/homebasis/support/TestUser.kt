package homebasis.support

/** One signed-in session. */
class TestUser(private val server: TestServer, tokensResponse: ApiResponse) {
    private val tokens = tokensResponse.shouldHaveStatus(200).body
    val id = tokens.getText("userId")
    val email = tokens.getText("email")
    val accessToken = tokens.getText("accessToken")
    val refreshToken = tokens.getText("refreshToken")
    val client = server.client.withToken(accessToken)

    fun postJson(path: String, vararg fields: Pair<String, Any?>) = client.sendRequest("POST $path", mapOf(*fields))

    fun getAccount() = client.sendRequest("GET /account")

    fun deleteAccount() = client.sendRequest("DELETE /account")

    fun saveSettings(row: TestRow) = client.sendRequest("PUT /account/settings", mapOf("row" to row.fields))

    fun refreshSession() = server.postJson("/auth/refresh", "refreshToken" to refreshToken)

    fun startOtherSession() = TestUser(server, server.signIn(email))

    fun createProperty() = TestProperty(client).apply { saveRows(row) }

    fun listFiles() = server.listFiles().filter { it.startsWith("users/$id/") }
}
